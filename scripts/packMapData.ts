// Writes the bundled towns (GeoNames) and coastlines (Natural Earth).
import { writeFileSync } from 'node:fs';

import { packLand } from './mapData/packLand';
import { packTowns } from './mapData/packTowns';

function writeAsset(fileName: string, data: Record<string, string>): void {
  writeFileSync(`assets/map/${fileName}`, `${JSON.stringify(data, null, 1)}\n`);
}

writeAsset('towns.json', packTowns());
writeAsset('land.json', packLand());
