import type { JSX } from 'hono/jsx/jsx-runtime';

import type { Config } from '../../config.ts';

export function TermsPage({ config }: { config: Config }): JSX.Element {
  return (
    <article class="article container">
      <h1>Terms</h1>
      <p class="hero-story">
        These terms apply when you use a Leafback account. {config.OPERATOR_NAME} runs the service.
      </p>

      <h2>Your diary is yours</h2>
      <p>
        You keep every right to your photos and words. You allow us to store them, resize them and
        show them to the people you choose, for as long as they are in your account.
      </p>

      <h2>Shared trees</h2>
      <p>
        A tree’s owner controls its name, story, place and privacy, and can remove any visit or
        keeper. If you leave a tree or are removed, your visits stay on it under your name. Deleting
        your account removes them.
      </p>

      <h2>What is not allowed</h2>
      <ul>
        <li>
          Anything unlawful, hateful, threatening or sexually explicit, and harassment of any kind.
        </li>
        <li>
          Photos or words that you have no right to share, and other people’s private details.
        </li>
        <li>
          Spam, advertising, and attempts to reach other people’s data or disrupt the service.
        </li>
      </ul>
      <p>
        Every public story has a Report link, and the app lets you block a person. We may take a
        story, a visit or a person out of public view when they break these rules.
      </p>

      <h2>The service</h2>
      <p>
        We provide Leafback as it is, and cannot promise that it is always available. Your diary
        works on your phone without us. Keep an archive of anything that you could not bear to lose.
        Nothing here limits the rights that the law gives you.
      </p>

      <h2>Leaving</h2>
      <p>
        You can <a href="/diary/account/delete">delete your account</a> at any time, here or in the
        app.
      </p>

      <h2>Contact</h2>
      <p>
        Write to <a href={`mailto:${config.CONTACT_EMAIL}`}>{config.CONTACT_EMAIL}</a>.
      </p>
    </article>
  );
}
