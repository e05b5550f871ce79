import { lightColors as colors } from './colors';

export const HEALTH_SUMMARY_CSS = `
  @page { size: A4; margin: 0; }
  * { margin: 0; padding: 0; box-sizing: border-box; }
  body { padding: 36px 40px 0; color: ${colors.text}; font: 12px/16px Lato, Helvetica, Arial, sans-serif; }
  header { padding-bottom: 10px; border-bottom: 3px solid ${colors.primary}; }
  h1 { font-size: 24px; line-height: 32px; }
  h1, li > * { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  h2 { margin: 18px 0 4px; color: ${colors.primaryText}; font-size: 15px; line-height: 20px; }
  p, span, footer, td:last-child { color: ${colors.textMuted}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  td { padding: 4px 12px 4px 0; border-bottom: 1px solid ${colors.border}; vertical-align: top; }
  td:first-child { width: 34%; font-weight: bold; }
  td:last-child { width: 27%; padding-right: 0; text-align: right; }
  td div { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; overflow-wrap: anywhere; }
  ul { display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); gap: 8px; list-style: none; }
  li > * { display: block; }
  strong { font-size: 16px; line-height: 22px; }
  .omitted { margin-top: 4px; color: ${colors.danger}; font-weight: bold; }
  footer { margin-top: 18px; font-size: 10px; }
`;
