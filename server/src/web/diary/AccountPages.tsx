import type { JSX } from 'hono/jsx/jsx-runtime';

import type { UserRow } from '../../db/schema/users.ts';
import type { SharedTree } from '../../modules/diary/trees.ts';
import { toPerson } from '../../modules/users/schemas.ts';
import { Avatar } from '../components/Avatar.tsx';
import { Field, FormError } from '../components/Field.tsx';
import { Panel } from '../components/Panel.tsx';
import { formatPersonName } from '../format.ts';
import type { FieldState } from '../forms.ts';

/** The choice to delete a shared tree instead of handing it over. */
export const NO_NEW_OWNER = 'none';

export function AccountPage({ user }: { user: UserRow }): JSX.Element {
  return (
    <Panel title="Account" back={{ url: '/diary', label: 'Your trees' }}>
      <div class="card rows">
        <div class="person">
          <Avatar person={toPerson(user)} />
          <div>
            <strong>{formatPersonName(user)}</strong>
            <p class="caption">{user.email}</p>
          </div>
        </div>
      </div>
      <form class="stack" method="post" action="/sign-out">
        <button class="button">Sign out</button>
      </form>
      <p class="caption">Signing out here does not sign out your phone.</p>
      <a class="text-link danger" href="/diary/account/delete">
        Delete account
      </a>
    </Panel>
  );
}

export interface DeleteAccountPageProps {
  user: UserRow;
  sharedTrees: SharedTree[];
  /** By tree id. */
  newOwnerIds?: Map<string, string>;
  email?: FieldState;
  error?: string;
}

export function DeleteAccountPage(props: DeleteAccountPageProps): JSX.Element {
  const { user, sharedTrees, newOwnerIds, email, error } = props;
  return (
    <Panel
      title="Delete account"
      lead="This removes your trees, your visits to other people’s trees, your photos, likes and follows from our server. It cannot be undone. To keep a copy, first save a diary archive in the app."
      back={{ url: '/diary/account', label: 'Account' }}
    >
      <FormError message={error} />
      <form class="stack" method="post">
        {sharedTrees.map(({ id, name, keepers }) => (
          <div class="field">
            <label for={id}>Others keep {name} with you</label>
            <select id={id} name={id}>
              {keepers.map((keeper) => (
                <option value={keeper.id} selected={newOwnerIds?.get(id) === keeper.id}>
                  Hand it over to {formatPersonName(keeper)}
                </option>
              ))}
              <option value={NO_NEW_OWNER} selected={newOwnerIds?.get(id) === NO_NEW_OWNER}>
                Delete it for everyone
              </option>
            </select>
          </div>
        ))}
        <Field
          name="email"
          label="Type your email address to confirm"
          hint={user.email}
          control={{ type: 'email', autocomplete: 'off', required: true }}
          {...email}
        />
        <button class="button button-danger">Delete my account</button>
      </form>
    </Panel>
  );
}
