<!DOCTYPE html>
{# Styles are inline because mail clients drop style sheets. #}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Reset your Coatbook password</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #faf6f3; color: #231713; font: 15px/1.5 Manrope, Helvetica, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; overflow: hidden; border-radius: 16px; background: #ffffff">
      <div style="padding: 20px 24px; background: #2b1710; color: #ffffff; font-size: 18px; font-weight: 800">Coatbook</div>
      <div style="padding: 24px; overflow-wrap: anywhere">
        <h1 style="margin: 0 0 8px; font-size: 24px">Reset your password</h1>
        <p style="margin: 0 0 24px">Choose a new password for <strong>{{ email }}</strong>.</p>
        <a href="{{ link }}" style="display: block; padding: 15px; border-radius: 14px; background: #b53a0b; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">Choose a new password</a>
        <p style="margin: 24px 0 0; color: #6e5f58; font-size: 13px">
          The link works once and expires in {{ ttl_minutes }} minutes. If you did not ask for it,
          ignore this email. Your password stays the same.
        </p>
      </div>
    </div>
  </body>
</html>
