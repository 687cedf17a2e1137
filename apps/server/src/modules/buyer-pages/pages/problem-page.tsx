import type { ProblemError } from '../../../infrastructure/http/problem';
import { renderBuyerPage } from './page-parts';

export function renderProblemPage({ status, detail }: ProblemError): string {
  return renderBuyerPage(
    { title: status === 404 ? 'Nothing here' : "That didn't work" },
    <div className="card">
      <p>{detail}</p>
      {status === 404 && (
        <small>If the link came by e-mail, open it from our latest message.</small>
      )}
    </div>,
  );
}
