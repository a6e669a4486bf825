import escapeHtml from 'escape-html';

/** The content of an email or a web page. Every string is plain text. */
interface BrandedPage {
  heading: string;
  paragraphs: string[];
  /** A one-time code, shown in large type. */
  code?: string;
  action?: { label: string; url: string };
  footer: string;
}

const NAVY = '#0E1729';
const CREAM = '#F5F0E8';
const CARD = '#FFFDF8';
const MUTED = '#526279';
const GREEN = '#3DDC84';
const FONT = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

function renderParagraph(text: string): string {
  return `<p style="margin:0 0 16px;font-size:16px;line-height:24px">${escapeHtml(text)}</p>`;
}

function renderCode(code: string): string {
  return `<p style="margin:8px 0 0;padding:18px 0;border-radius:14px;background:${CREAM};font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;
}

function renderAction({ label, url }: NonNullable<BrandedPage['action']>): string {
  return `<a href="${escapeHtml(url)}" style="display:block;margin-top:24px;padding:16px 24px;border-radius:14px;background:${NAVY};color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

/** Uses tables and inline styles, because mail clients support little else. */
export function renderBrandedHtml(page: BrandedPage): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(page.heading)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:${CREAM};color:${NAVY};font-family:${FONT}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;overflow-wrap:anywhere">
<tr><td style="padding:20px 28px;border-radius:20px 20px 0 0;border-bottom:4px solid ${GREEN};background:${NAVY};color:#FFFFFF;font-size:20px;font-weight:700;letter-spacing:-0.4px">Kerbside</td></tr>
<tr><td style="padding:28px;border-radius:0 0 20px 20px;background:${CARD}">
<h1 style="margin:0 0 12px;font-size:24px;line-height:30px;letter-spacing:-0.4px">${escapeHtml(page.heading)}</h1>
${page.paragraphs.map(renderParagraph).join('\n')}
${page.code ? renderCode(page.code) : ''}${page.action ? renderAction(page.action) : ''}
</td></tr>
<tr><td style="padding:16px 28px;color:${MUTED};font-size:13px;line-height:19px">${escapeHtml(page.footer)}</td></tr>
</table>
</body>
</html>`;
}

/** Renders the HTML and text parts of an email. */
export function renderBrandedEmail(page: BrandedPage): { text: string; html: string } {
  const action = page.action && `${page.action.label}: ${page.action.url}`;
  const blocks = [page.heading, ...page.paragraphs, page.code, action, page.footer];
  return { text: blocks.filter(Boolean).join('\n\n'), html: renderBrandedHtml(page) };
}
