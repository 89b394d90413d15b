import Mustache from 'mustache';

/** What Keygreet has to say, in a mail or on its one web page. All of it is plain text. */
export interface Letter {
  title: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footnote: string;
}

// Tables and inline styles, because mail programs keep little else.
const TEMPLATE = /* html */ `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{title}}</title>
<link rel="icon" href="data:,">
<style>
@media (prefers-color-scheme: dark) {
  body { background: #0C0A09 !important; color: #FAFAF9 !important }
  .card { background: #1C1917 !important; border-color: #33302D !important }
  p { color: #A8A29E !important }
  #action { background: #6FD3B5 !important; color: #06281F !important }
}
</style>
</head>
<body style="margin:0;padding:32px 16px;background:#FAFAF9;color:#1C1917;font:16px/22px Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
  <tr><td style="padding-bottom:16px">
    <table role="presentation" cellpadding="0" cellspacing="0"><tr>
      <td style="background:#0F5C4D;border-radius:10px;padding:8px 11px">
        <div style="background:#F2C96B;border-radius:9px 9px 2px 2px;padding:7px 6px 5px">
          <div style="width:6px;height:6px;border-radius:3px;background:#0F5C4D"></div>
          <div style="width:4px;height:6px;margin:0 1px;background:#0F5C4D"></div>
        </div>
      </td>
      <td style="padding-left:12px;font-size:20px;font-weight:700">Keygreet</td>
    </tr></table>
  </td></tr>
  <tr><td class="card" style="background:#FFFFFF;border:1px solid #E7E5E4;border-radius:12px;padding:24px;overflow-wrap:anywhere">
    <h1 style="margin:0;font-size:20px;line-height:26px">{{title}}</h1>
    {{#paragraphs}}<p style="margin:8px 0 0;color:#57534E">{{.}}</p>{{/paragraphs}}
    {{#action}}<a id="action" href="{{url}}" style="display:block;margin-top:20px;padding:15px;border-radius:8px;background:#0F5C4D;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{label}}</a>{{/action}}
  </td></tr>
  <tr><td><p style="margin:16px 0 0;font-size:14px;line-height:20px;color:#57534E">{{footnote}}</p></td></tr>
</table>
{{#scriptUrl}}<script src="{{.}}"></script>{{/scriptUrl}}
</body>
</html>`;

export function letterAsHtml(letter: Letter, scriptUrl?: string): string {
  return Mustache.render(TEMPLATE, { ...letter, scriptUrl });
}

export function letterAsText(letter: Letter): string {
  const { title, paragraphs, action, footnote } = letter;
  const link = action ? [`${action.label}:\n${action.url}`] : [];
  return [title, ...paragraphs, ...link, footnote].join('\n\n');
}
