<!doctype html>
<html lang="{{ language.get_tag() }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f6f6f6; color: #2b2b2b; font-family: Lato, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 480px">
      <tr>
        <td style="height: 12px; border-radius: 16px 16px 0 0; background: #ff9a3e"></td>
      </tr>
      <tr>
        <td style="padding: 24px 28px 0; background: #ffffff; font-size: 24px; font-weight: 900">
          <img src="cid:logo" alt="" width="36" height="36" style="margin-right: 6px; vertical-align: middle" />
          <span style="vertical-align: middle">Arnica</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 28px">{{ subject }}</h1>
          {% for paragraph in paragraphs %}
          <p style="margin: 0 0 16px; font-size: 16px; line-height: 24px">{{ paragraph }}</p>
          {% endfor %}
          {% if let Some(code) = code %}
          <p style="margin: 0 0 16px; padding: 16px; border-radius: 12px; background: #fff1e3; color: #a34700; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
          {% endif %}
          <p style="margin: 0; color: #5f686c; font-size: 14px; line-height: 20px">{{ footnote }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
