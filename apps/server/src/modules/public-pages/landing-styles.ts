import type { LandingTheme } from '@domain-manager/core/listings/landing-themes';
import { css } from './page-styles';

// The phone layout. The heading and prices scale with --length, a character count, to fit one line.
const LAYOUT_STYLES = css`
  body {
    display: flex;
    flex-direction: column;
    max-width: 67.5rem;
    min-height: 100svh;
    margin: auto;
    padding: 40px 20px 20px;
  }
  main {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    flex: 1;
    gap: 24px;
    align-content: start;
  }
  header {
    container-type: inline-size;
  }
  h1 {
    margin: 4px 0 0.2em;
    font-size: clamp(1.375rem, var(--name-width) / var(--length), var(--name-size));
    line-height: 1.15;
  }
  h2 {
    font-size: 0.9375rem;
  }
  section {
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 2px 12px;
    align-items: center;
    padding: 18px 0;
  }
  section + section {
    border-top: 1px solid var(--border);
  }
  section > .secondary,
  summary {
    font-size: 0.875rem;
  }
  section > .button {
    grid-area: 1/2/4;
    min-width: 120px;
  }
  .price {
    container-type: inline-size;
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    column-gap: 4px;
    font-size: 1.75rem;
    font-weight: 700;
    line-height: 1.2;
  }
  .price span {
    font-size: min(1em, 145cqw / var(--length));
  }
  .price small {
    color: var(--secondary);
    font-size: 0.875rem;
    font-weight: 400;
    white-space: nowrap;
  }
  form {
    display: grid;
    grid-column: 1/-1;
    grid-template-columns: 2fr 3fr;
    gap: 0 12px;
    align-items: end;
    margin-top: 10px;
  }
  form .button,
  details,
  .asking {
    grid-column: 1/-1;
  }
  summary {
    padding: 12px 0;
    color: var(--secondary);
    line-height: 1.25rem;
    text-align: left;
    cursor: pointer;
  }
  textarea {
    margin-bottom: 12px;
    resize: vertical;
  }
  .honeypot {
    position: absolute;
    left: -200vw;
  }
  footer {
    margin-top: 32px;
    font-size: 0.8125rem;
  }
  @media (max-width: 19em) {
    section,
    form {
      grid-template-columns: minmax(0, 1fr);
      row-gap: 8px;
    }
    section > .button {
      grid-area: auto;
    }
  }
  @media (min-width: 56.25em) {
    main {
      align-content: center;
    }
    header .secondary {
      font-size: 1.25rem;
    }
    .price {
      font-size: 2rem;
    }
  }
`;

const THEME_STYLES: Record<LandingTheme, string> = {
  plain: css`
    h1 {
      --name-width: 165cqw;
      --name-size: 72px;
      letter-spacing: -0.03em;
    }
    h1 span {
      color: var(--secondary);
      font-weight: 400;
    }
    .options {
      border: 1px solid var(--border);
      border-radius: 12px;
      background: var(--surface);
    }
    section {
      padding: 16px;
    }
    @media (min-width: 56.25em) {
      main {
        grid-template-columns: minmax(0, 1fr) 27.5rem;
        gap: 40px;
        align-items: center;
      }
      section {
        padding: 24px;
      }
      section > .button {
        min-width: 136px;
      }
    }
  `,
  editorial: css`
    header,
    footer {
      text-align: center;
    }
    h1 {
      --name-width: 175cqw;
      --name-size: 104px;
      font-weight: 400;
      letter-spacing: -0.02em;
    }
    h1 span,
    header .secondary {
      font-style: italic;
    }
    h2 {
      color: var(--accent);
      font-size: 0.8125rem;
      letter-spacing: 0.14em;
      text-transform: uppercase;
    }
    .price {
      font-weight: 400;
    }
    .options {
      border-top: 2px solid;
      border-bottom: 1px solid;
    }
    @media (min-width: 56.25em) {
      main {
        gap: 56px;
      }
      .options {
        display: flex;
        justify-content: center;
        padding: 32px 0;
      }
      section {
        display: flex;
        flex: 0 1 20.625rem;
        flex-direction: column;
        align-items: stretch;
        padding: 0 32px;
        text-align: center;
      }
      section + section {
        border-top: 0;
        border-left: 1px solid var(--border);
      }
      section > .secondary {
        margin-bottom: 12px;
      }
      section > .button {
        margin-top: auto;
      }
      .offer {
        flex-basis: 23.75rem;
      }
      .price {
        justify-content: center;
        margin-top: 12px;
        font-size: 3.25rem;
      }
    }
  `,
  console: css`
    h1 {
      --name-width: 155cqw;
      --name-size: 152px;
      letter-spacing: -0.04em;
    }
    h1 span {
      color: var(--accent);
    }
    h2 {
      font-size: 0.875rem;
      font-weight: 400;
      text-transform: uppercase;
    }
    section > .secondary {
      font-size: 0.8125rem;
    }
    .options {
      border-block: 1px solid var(--border);
    }
    @media (min-width: 64em) {
      section {
        grid-template-columns: 11.75rem 14.25rem 1fr 11.25rem;
        padding: 30px 0;
      }
      section > .button {
        grid-area: auto;
      }
      form {
        grid-area: 1/3/3/5;
        grid-template-columns: 8.75rem 1fr 11.25rem;
        margin: -8px 0 -22px;
      }
      form .button {
        grid-area: 1/3;
      }
      .asking {
        grid-column: 2;
      }
    }
  `,
};

export function getLandingStyles(theme: LandingTheme): string {
  return LAYOUT_STYLES + THEME_STYLES[theme];
}
