import type { JSX } from 'hono/jsx/jsx-runtime';

import type { Config } from '../../config.ts';

export function PrivacyPage({ config }: { config: Config }): JSX.Element {
  return (
    <article class="article container">
      <h1>Privacy</h1>
      <p class="hero-story">
        Your diary lives on your phone, and a tree is private until you share it. We show no
        adverts, use no analytics and sell nothing about you.
      </p>

      <h2>Without an account</h2>
      <p>
        Your trees, notes and photos stay on your phone. The app contacts our server only when you
        sign in or open a story or an invite.
      </p>

      <h2>What we store when you sign in</h2>
      <ul>
        <li>Your email address, your name and your profile photo, if you add one.</li>
        <li>
          Your trees and visits: names, notes, memorial details, dates, exact positions and the
          direction of the camera.
        </li>
        <li>Your photos as you took them, including any date and position inside the file.</li>
        <li>The trees that you share, your likes, follows, blocks and reports.</li>
      </ul>
      <p>
        We use these to back up your diary and to show it to the people you choose. They are not
        end-to-end encrypted. To limit abuse, we count requests under a scrambled form of your email
        and network address. Our application logs hold neither, and nothing from your diary.
      </p>

      <h2>Who sees a tree</h2>
      <ul>
        <li>
          <strong>A private tree:</strong> you and the people who accept your invite. They see
          everything on it, including its exact position and the original photos.
        </li>
        <li>
          <strong>An invite link:</strong> whoever has it sees the tree’s name, species and latest
          photo, and your name and profile photo. They can join for 14 days, unless you withdraw it.
        </li>
        <li>
          <strong>A public story:</strong> anyone with the link, and people who follow the tree or
          one of its keepers. They see the story, the memorial, the photos, dates and notes, and who
          added them. The position is rounded to about a kilometre unless the owner shows the exact
          spot. Public photos carry no hidden date or position. We ask search engines not to list
          stories.
        </li>
      </ul>
      <p>On a tree that you share, you can keep your own visits out of its public story.</p>

      <h2>Other services</h2>
      <ul>
        <li>Our hosting and email providers hold the data above and deliver sign-in codes.</li>
        <li>Where the app shows Google Maps, Google learns which area you are looking at.</li>
        <li>
          Species suggestions come from iNaturalist, which receives what you type in that field.
        </li>
        <li>
          Crash reports go to Sentry. They hold nothing from your diary, and Settings turns them
          off.
        </li>
      </ul>

      <h2>Cookies</h2>
      <p>
        This site sets one cookie while you sign in, and one to keep you signed in. Reading a story
        sets none.
      </p>

      <h2>Keeping and deleting</h2>
      <p>
        The app can save your whole diary as an archive. A deleted tree or visit can be restored for
        30 days, and is then erased. <a href="/diary/account/delete">Deleting your account</a>{' '}
        removes your trees, visits and photos at once. Copies in our server backups last until those
        backups expire.
      </p>

      <h2>Contact</h2>
      <p>
        {config.OPERATOR_NAME} runs this service. For a question, or to see, correct or erase what
        we hold about you, write to{' '}
        <a href={`mailto:${config.CONTACT_EMAIL}`}>{config.CONTACT_EMAIL}</a>.
      </p>
    </article>
  );
}
