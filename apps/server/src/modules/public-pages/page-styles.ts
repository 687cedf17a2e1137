import {
  LANDING_THEME_COLORS,
  type LandingTheme,
} from '@domain-manager/core/listings/landing-themes';
import { COLOR_SCHEME_STYLES, declareColors } from '../../infrastructure/http/color-styles';

/** A template tag that removes insignificant whitespace, since every page inlines its styles. */
export function css(strings: TemplateStringsArray): string {
  return strings
    .join('')
    .replace(/\s*([{};,])\s*/g, '$1')
    .replace(/\s+/g, ' ');
}

const BASE_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: var(--page, var(--canvas));
    color: var(--text);
    font: 1rem/1.4 var(--font);
    overflow-wrap: anywhere;
  }
  a {
    color: var(--accent);
  }
  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
  .secondary {
    color: var(--secondary);
  }
  .eyebrow {
    color: var(--accent);
    font-size: 0.9375rem;
    font-weight: 600;
  }
  .button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    min-height: 44px;
    padding: 8px 16px;
    border: 1px solid var(--control);
    border-radius: var(--radius);
    background: none;
    color: inherit;
    font: 600 0.9375rem var(--font);
    text-decoration: none;
    cursor: pointer;
  }
  .button.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }
  .button:hover,
  .button:active {
    opacity: 0.85;
  }
  .field {
    display: grid;
    gap: 4px;
    color: var(--secondary);
    font-size: 0.8125rem;
    text-align: left;
  }
  .field input,
  .field textarea {
    width: 100%;
    min-height: 44px;
    padding: 10px 12px;
    border: 1px solid var(--control);
    border-radius: var(--radius);
    background: var(--surface);
    color: var(--text);
    font: 1rem var(--font);
  }
  ::placeholder {
    color: var(--secondary);
  }
`;

const THEME_STYLES: Record<LandingTheme, string> = {
  plain: css`
    :root {
      --font: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      --radius: 8px;
    }
  `,
  editorial: css`
    :root {
      --font: 'Iowan Old Style', 'Palatino Linotype', Palatino, P052, Georgia, serif;
      --radius: 0;
    }
    .eyebrow {
      font-size: 0.8125rem;
      font-weight: 400;
      letter-spacing: 0.12em;
      text-transform: uppercase;
    }
  `,
  console: css`
    :root {
      --font: ui-monospace, Menlo, Consolas, 'DejaVu Sans Mono', monospace;
      --radius: 0;
      color-scheme: dark;
    }
    .eyebrow {
      font-size: 0.875rem;
      font-weight: 400;
      letter-spacing: 0.08em;
      text-transform: uppercase;
    }
  `,
};

/** Without a seller's `theme`, the page follows the visitor's colour scheme. */
export function getPageStyles(theme: LandingTheme | undefined): string {
  const colorStyles = theme ? declareColors(LANDING_THEME_COLORS[theme]) : COLOR_SCHEME_STYLES;
  return colorStyles + BASE_STYLES + THEME_STYLES[theme ?? 'plain'];
}
