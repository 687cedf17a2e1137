import type { LandingTheme } from '@domain-manager/core/listings/landing-themes';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { getPageStyles } from './page-styles';

interface PageOptions {
  title: string;
  theme?: LandingTheme;
  /** Appended to the theme's styles. Must not contain user input. */
  css?: string;
  head?: ReactNode;
  indexable?: boolean;
  children: ReactNode;
}

/** Renders a complete document that needs no script and no further request. */
export function renderPage(options: PageOptions): string {
  const { title, theme, css = '', head, indexable = false, children } = options;
  const markup = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        {!indexable && <meta name="robots" content="noindex" />}
        <link rel="icon" href="data:," />
        {head}
        <style dangerouslySetInnerHTML={{ __html: getPageStyles(theme) + css }} />
      </head>
      <body>{children}</body>
    </html>,
  );
  return `<!doctype html>${markup}`;
}
