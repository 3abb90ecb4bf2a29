import type { JSX } from 'hono/jsx/jsx-runtime';

import type { UserRow } from '../../db/schema/users.ts';
import type { InvitePreview } from '../../modules/invites/schemas.ts';
import { formatAppUrl } from '../appLinks.ts';
import { Avatar } from '../components/Avatar.tsx';
import { FormError } from '../components/Field.tsx';
import { Hero } from '../components/Hero.tsx';
import { Icon } from '../components/Icon.tsx';
import { formatDay, formatPersonName } from '../format.ts';
import { formatSignInUrl } from '../session.ts';

interface JoinPageProps {
  invite: InvitePreview;
  path: string;
  viewer: UserRow | null;
  error: string | undefined;
}

function OpenInAppLink({ path }: { path: string }): JSX.Element {
  return (
    <a class="button" href={formatAppUrl(path)}>
      <Icon name="phone" />
      Open in the app
    </a>
  );
}

function MemberSteps({ invite, path }: JoinPageProps): JSX.Element {
  return (
    <>
      <p class="banner">
        <Icon name="check" />
        You keep this tree. Add your photos here, or in the app with the same email address.
      </p>
      <div class="actions">
        <a class="button button-primary" href={`/diary/trees/${invite.treeId}`}>
          Go on in the browser
        </a>
        <OpenInAppLink path={path} />
      </div>
    </>
  );
}

function GuestSteps({ invite, path, viewer, error }: JoinPageProps): JSX.Element {
  const ownerName = formatPersonName(invite.owner);
  return (
    <>
      <div class="person">
        <Avatar person={invite.owner} />
        <p>
          <strong>{ownerName}</strong> invites you to keep this {invite.isMemorial && 'memorial '}
          tree together. You will see every visit and can add your own, under your name.
        </p>
      </div>
      <FormError message={error} />
      {viewer ? (
        <form class="stack" method="post">
          <div class="card rows">
            <label class="choice">
              <input type="checkbox" name="isHiddenFromPublic" />
              <span>
                Keep my visits out of the public story
                <small class="caption">
                  {invite.isPublic
                    ? 'This tree is public: anyone with its link sees its photos, notes and names.'
                    : 'This tree is private now. Its owner can make it public later.'}
                </small>
              </span>
            </label>
          </div>
          <div class="actions">
            <button class="button button-primary">Join this tree</button>
            <OpenInAppLink path={path} />
          </div>
        </form>
      ) : (
        <div class="actions">
          <a class="button button-primary" href={formatSignInUrl(path)}>
            Sign in to join
          </a>
          <OpenInAppLink path={path} />
        </div>
      )}
      <p class="caption">
        {viewer
          ? `You are signed in as ${viewer.email}.`
          : 'You need only an email address, no app.'}{' '}
        The invite is open until {formatDay(invite.expiresAt)}.
      </p>
    </>
  );
}

export function JoinPage(props: JoinPageProps): JSX.Element {
  const { name, species, coverUrl, isMember } = props.invite;
  return (
    <Hero
      overline={isMember ? 'Joined' : 'An invitation'}
      name={name}
      species={species}
      picture={coverUrl && <img src={coverUrl} alt={name} />}
    >
      {isMember ? <MemberSteps {...props} /> : <GuestSteps {...props} />}
    </Hero>
  );
}
