<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sign in to Tutti</title>
  </head>
  <body style="margin:0;background:#F2F2F7;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#000000">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding:32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;background:#FFFFFF;border-radius:12px">
            <tr>
              <td style="padding:32px 24px">
                <p style="margin:0 0 24px;font-size:17px;font-weight:700;color:#005ECC">Tutti</p>
                <h1 style="margin:0 0 8px;font-size:24px;line-height:30px">Sign in to Tutti</h1>
                <p style="margin:0 0 24px;font-size:15px;line-height:22px;color:#636366">
                  Tap the button on your phone. The link works once, for {{ lifetime_minutes }} minutes.
                </p>
                <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                  <tr>
                    <td align="center" bgcolor="#0071E3" style="border-radius:12px">
                      <a href="{{ link }}" style="display:block;padding:15px;font-size:17px;font-weight:600;color:#FFFFFF;text-decoration:none">Sign in</a>
                    </td>
                  </tr>
                </table>
                <p style="margin:24px 0 8px;font-size:13px;line-height:18px;color:#636366">
                  Reading this on another device? Copy this link and paste it into Tutti's sign-in screen.
                </p>
                <p style="margin:0;padding:12px;background:#F2F2F7;border-radius:10px;font-size:13px;line-height:18px;word-break:break-all">{{ link }}</p>
              </td>
            </tr>
          </table>
          <p style="margin:16px 0 0;font-size:13px;line-height:18px;color:#636366">
            If you didn't ask to sign in, you can ignore this email.
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
