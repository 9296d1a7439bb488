<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{ subject }}</title>
<style>
@media (prefers-color-scheme: dark) {
  body { background: #000000 !important; }
  .primary { color: #ffffff !important; }
  .secondary { color: #9ca3af !important; border-color: #1f2937 !important; }
  .brand { color: #ff5c7c !important; }
  .code { background: #1f2937 !important; }
}
</style>
</head>
<body style="margin: 0; background: #ffffff">
{#- Mail clients drop the attributes of <html>, so the container repeats them. #}
<div lang="{{ language }}" dir="{{ direction }}"
  style="max-width: 440px; margin: 0 auto; padding: 40px 24px; line-height: 1.5;
  font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
  <p class="brand" style="margin: 0 0 32px; font-size: 20px; font-weight: 800; color: #d02647">Reelcove</p>
  <h1 class="primary" style="margin: 0 0 8px; font-size: 28px; line-height: 1.25; color: #111827">{{ heading }}</h1>
  <p class="primary" style="margin: 0 0 24px; font-size: 16px; color: #111827">{{ instruction }}</p>
  <p class="primary code" dir="ltr"
    style="margin: 0 0 24px; padding: 20px; border-radius: 16px; background: #f3f4f6; color: #111827;
    font-size: 36px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
  <p class="primary" style="margin: 0 0 32px; font-size: 16px; color: #111827">{{ expiry }}</p>
  <p class="secondary"
    style="margin: 0; padding-top: 16px; border-top: 1px solid #e5e7eb; font-size: 14px; color: #5b6472">{{ notice }}</p>
</div>
</body>
</html>
