import { addTreeWithVisit, createAccountPhone, listIntactTrees } from '@test/accountSteps';
import { SIGN_IN_CODE } from '@test/fakes/fakeApi';

import { completeSignIn, verifySignInCode } from './signIn';
import { signOut } from './signOut';

let phone;

beforeEach(() => {
  phone = createAccountPhone();
});

describe('signing in after the account was deleted elsewhere', () => {
  async function createStrandedDiary() {
    const diary = await phone.signIn();
    await addTreeWithVisit(diary);
    phone.api.accounts.pop();
    return diary;
  }

  async function verifyCode(email = 'jo@example.com') {
    return verifySignInCode(await phone.openSessionDiary(), { email, code: SIGN_IN_CODE });
  }

  it("offers the former account's trees", async () => {
    await createStrandedDiary();

    expect(await verifyCode()).toMatchObject({ offeredTreeCount: 1 });
  });

  it('moves them into the new account, also after a sign-out', async () => {
    await signOut(await createStrandedDiary(), { shouldRemoveDiary: false });
    const session = await verifyCode();

    await completeSignIn(await phone.openSessionDiary(), { session, shouldMerge: true });

    expect(await listIntactTrees(await phone.switchDiary())).toEqual(['Old oak']);
  });

  it("removes the former account's files once they are copied", async () => {
    const formerDiary = await createStrandedDiary();
    const session = await verifyCode();

    await completeSignIn(formerDiary, { session, shouldMerge: true });
    await phone.switchDiary();

    expect(await formerDiary.files.listFiles('photos')).toEqual([]);
  });

  it('offers nothing to another address', async () => {
    await signOut(await createStrandedDiary(), { shouldRemoveDiary: false });

    expect(await verifyCode('maya@example.com')).toMatchObject({ offeredTreeCount: 0 });
  });
});
