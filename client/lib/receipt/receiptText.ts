import type { Entry } from './fareWords';
import { journeyEntries, type Receipt } from './receipt';

const line = ({ label, working, value }: Entry): string => `${label}${working ? ` (${working})` : ''}: ${value}`;

export function receiptText(receipt: Receipt): string {
  return [
    [receipt.title, receipt.date, receipt.outcome?.value],
    journeyEntries(receipt).map(line),
    [...[...receipt.lines, receipt.total].map(line), receipt.explanation],
    [...receipt.taxi, ...receipt.details].map(line),
  ]
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .join('\n\n');
}
