// Writes the bundled town list (GeoNames).
import { writeFileSync } from 'node:fs';

import { packTowns } from './mapData/packTowns';

function writeAsset(fileName: string, data: Record<string, string>): void {
  writeFileSync(`assets/map/${fileName}`, `${JSON.stringify(data, null, 1)}\n`);
}

writeAsset('towns.json', packTowns());
