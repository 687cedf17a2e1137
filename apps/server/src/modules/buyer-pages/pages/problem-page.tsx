import type { ProblemError } from '../../../infrastructure/http/problem';
import { renderBuyerPage } from './page-parts';

export function renderProblemPage({ status, detail }: ProblemError): string {
  return renderBuyerPage(
    { title: status === 404 ? 'Nothing here' : "That didn't work" },
    <p className="card">{detail}</p>,
  );
}
