import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { expect, type Page } from '@playwright/test';

import { EMAILS_PATH } from '../../dev/constants';
import type {} from '../../dev/device/deviceControls';
import type { DeviceState } from '../../dev/device/deviceState';
import { getSamplePhotoUrl, type SampleTree } from '../../dev/samples/sampleTree';
import type { ReceivedEmail } from '../../dev/servers/mailServer';

const LAUNCH_TIMEOUT_MS = 120_000;

export type DevicePatch = Partial<Omit<DeviceState, 'permissions'>> & {
  permissions?: Partial<DeviceState['permissions']>;
};

export interface PhoneFile {
  fileName: string;
  bytes: Buffer;
}

export function createEmailAddress(): string {
  return `jo.${randomUUID().slice(0, 8)}@example.com`;
}

/** One simulated phone. Use the app through `page`, and the device through the methods. */
export class Phone {
  readonly page: Page;
  readonly uncaughtErrors: Error[] = [];
  private readonly readEmailIds = new Set<string>();

  constructor(page: Page) {
    this.page = page;
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
  }

  /** Kills the app and starts it at `path`, or at the current route. */
  async launch(path = this.page.url()): Promise<void> {
    const failure = new Promise((_resolve, reject) => this.page.once('pageerror', reject));
    await Promise.race([this.loadApp(path), failure]);
  }

  /** Pushes a route without restarting the app. */
  navigate(path: string): Promise<void> {
    return this.page.evaluate((target) => window.device.navigate(target), path);
  }

  /** Signs in without the screens, to a new account unless `email` is given. Returns the address. */
  async signIn(displayName = 'Jo Whitlock', email = createEmailAddress()): Promise<string> {
    await this.page.evaluate((user) => window.device.signIn(user), { email, displayName });
    return email;
  }

  /** Syncs without waiting for the app's own timer. */
  syncNow(): Promise<void> {
    return this.page.evaluate(() => window.device.syncNow());
  }

  getTreeId(name: string): Promise<string> {
    return this.page.evaluate((treeName) => window.device.getTreeId(treeName), name);
  }

  /** Opens the Tree Page, or a route below it such as `/revisit`. */
  async openTree(name: string, subpath = ''): Promise<void> {
    await this.navigate(`/tree/${await this.getTreeId(name)}${subpath}`);
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.device.getState());
  }

  async setState(patch: DevicePatch): Promise<void> {
    const permissions = { ...(await this.getState()).permissions, ...patch.permissions };
    await this.page.evaluate((state) => window.device.setState(state), { ...patch, permissions });
  }

  setTime(time: Date): Promise<void> {
    return this.page.evaluate((value) => window.device.setTime(value), time);
  }

  /** Delivers and taps one of `getState().notifications`. */
  tapNotification(id: string): Promise<void> {
    return this.page.evaluate((value) => window.device.tapNotification(value), id);
  }

  runBackgroundTask(): Promise<void> {
    return this.page.evaluate(() => window.device.runBackgroundTask());
  }

  async addLibraryPhoto({ fileName, bytes }: PhoneFile, fileTime = new Date()): Promise<void> {
    await this.page.evaluate((args) => window.device.addLibraryPhoto(...args), [
      fileName,
      bytes.toString('base64'),
      fileTime.getTime(),
    ] as [string, string, number]);
  }

  async addLibraryFiles(paths: string[]): Promise<void> {
    for (const path of paths) {
      const file = { fileName: basename(path), bytes: await readFile(path) };
      await this.addLibraryPhoto(file, (await stat(path)).mtime);
    }
  }

  /** Adds one tagged photo for each visit of `trees` to the photo library. */
  async addLibraryTrees(trees: SampleTree[]): Promise<void> {
    for (const [treeIndex, tree] of trees.entries()) {
      for (const visit of tree.visits) {
        const response = await this.page.request.get(getSamplePhotoUrl(tree, visit));
        const fileName = `IMG_${visit.date}_${treeIndex}.jpg`;
        await this.addLibraryPhoto(
          { fileName, bytes: await response.body() },
          new Date(visit.date),
        );
      }
    }
  }

  /** Returns the files that the app saved to the gallery, oldest first. */
  async readGalleryFiles(): Promise<PhoneFile[]> {
    const items = (await this.getState()).libraryItems.filter((item) => item.isSavedByApp);
    return Promise.all(items.map((item) => this.readDeviceFile(item)));
  }

  /** Waits until the share sheet has opened with a file, and returns the latest one. */
  async waitForSharedFile(): Promise<PhoneFile & { mimeType: string }> {
    const handle = await this.page.waitForFunction(() =>
      window.device.getState().sharedFiles.at(-1),
    );
    const file = (await handle.jsonValue())!;
    return { ...(await this.readDeviceFile(file)), mimeType: file.mimeType };
  }

  /** Waits for an email to `address` that this phone has not read, and returns its 6-digit code. */
  async waitForSignInCode(address: string): Promise<string> {
    let email: ReceivedEmail | undefined;
    await expect(async () => {
      const inbox: ReceivedEmail[] = await (await this.page.request.get(EMAILS_PATH)).json();
      email = inbox.find(({ recipients }) => recipients.includes(address));
      expect(email !== undefined && !this.readEmailIds.has(email.id)).toBe(true);
    }, `a new email to ${address}`).toPass({ timeout: 20_000 });
    this.readEmailIds.add(email!.id);
    return /\b\d{3} ?\d{3}\b/.exec(email!.text)![0].replace(' ', '');
  }

  private async loadApp(path: string): Promise<void> {
    await this.page.goto(path, { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.waitForFunction(
      () => 'device' in window && document.getElementById('root')?.textContent,
      undefined,
      { timeout: LAUNCH_TIMEOUT_MS },
    );
  }

  private async readDeviceFile(file: { fileName: string; uri: string }): Promise<PhoneFile> {
    const base64 = await this.page.evaluate((uri) => window.device.readFileAsBase64(uri), file.uri);
    return { fileName: file.fileName, bytes: Buffer.from(base64, 'base64') };
  }
}
