<!doctype html>
{# Mail clients drop most of a style sheet and block remote images, so the light theme is inline. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Sign in to Replydeck</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #000000 !important; }
        .card { background: #141414 !important; }
        .brand, .link { color: #30d158 !important; }
        .title { color: #ffffff !important; }
        .muted { color: #98989f !important; }
        .button { background: #30d158 !important; color: #04210d !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f5f5f7">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
            style="max-width: 460px; table-layout: fixed">
            <tr>
              <td class="card" style="padding: 32px 24px; border-radius: 20px; background: #ffffff;
                font: 15px/1.45 Inter, Roboto, Helvetica, Arial, sans-serif; word-wrap: break-word">
                <p class="brand" style="margin: 0; font-size: 17px; font-weight: 700; color: #14732f">
                  Replydeck
                </p>
                <h1 class="title" style="margin: 16px 0 12px; font-size: 28px; line-height: 1.2; color: #1c1c1e">
                  Your sign-in link
                </h1>
                <p class="muted" style="margin: 0 0 24px; color: #5e5e63">
                  Tap the button on your phone to sign in as {{ email }} at {{ company_name }}.
                  It works once and expires in {{ lifetime_minutes }} minutes.
                </p>
                <a class="button" href="{{ link }}" style="display: block; padding: 14px 24px;
                  border-radius: 999px; background: #14732f; color: #ffffff; font-weight: 700;
                  text-align: center; text-decoration: none">Sign in to Replydeck</a>
                <p class="muted" style="margin: 24px 0 0; font-size: 13px; color: #5e5e63">
                  On a computer? The button shows a code to scan with your phone.
                  If you didn’t ask to sign in, you can ignore this email.
                </p>
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
