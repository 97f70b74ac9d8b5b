import { colors } from '../theme';

// Blocks that must not split carry both break properties, because iOS prints with older WebKit rules.
// Ligatures are off because PDF viewers cannot search or copy them.
export const QUOTE_CSS = `
* { box-sizing: border-box; margin: 0; }
body {
  font: 500 12.5px/1.5 Manrope, sans-serif; color: ${colors.textSecondary};
  overflow-wrap: anywhere; word-break: break-word; -webkit-text-size-adjust: 100%;
  font-variant-ligatures: none;
}
b { font-weight: 700; color: ${colors.text}; }
.line, .totals, .photo-row, .note { page-break-inside: avoid; break-inside: avoid; }
.row { display: flex; align-items: flex-start; gap: 16px; }
.grow { flex: 1; min-width: 0; }
.text { white-space: pre-wrap; }
.label {
  font-size: 10px; font-weight: 700; letter-spacing: 1px; text-transform: uppercase;
  page-break-after: avoid; break-after: avoid;
}
.amount { flex: none; white-space: nowrap; font-variant-numeric: tabular-nums; }
header { padding: 22px 0; border-top: 6px solid var(--accent); }
header img { flex: none; }
header b { font-size: 21px; line-height: 1.3; }
.number { flex: none; text-align: right; }
.number b { color: var(--accent); }
.facts { gap: 36px; padding: 14px 18px; margin-bottom: 6px; border-radius: 12px; background: ${colors.page}; }
.facts b, .line b { font-size: 14px; }
.line { padding: 12px 0; border-bottom: 1px solid ${colors.divider}; }
.drawing { flex: none; width: 68px; line-height: 0; text-align: center; color: var(--accent); }
.dot {
  display: inline-block; width: 9px; height: 9px; margin-right: 6px;
  border: 1px solid ${colors.swatchEdge}; border-radius: 50%;
}
.totals { width: 330px; margin-left: auto; padding-top: 14px; font-size: 13px; }
.totals .row { padding: 2px 0; }
.totals .total { margin: 6px 0 2px; padding-top: 8px; border-top: 2px solid var(--accent); font-size: 19px; font-weight: 700; color: ${colors.text}; }
section { margin-top: 20px; }
section .label { margin-bottom: 4px; }
.note { padding-left: 12px; border-left: 3px solid var(--accent); }
.note .text { color: ${colors.text}; }
.photo-row { padding-bottom: 10px; }
.photo-row .row { gap: 1.4%; }
.photo-row img { width: 32.4%; height: 166px; object-fit: contain; border-radius: 10px; background: ${colors.page}; }
.terms .text { font-size: 11.5px; }
`;
