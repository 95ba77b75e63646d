<!doctype html>
<html lang="$language">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Kurso</title>
    <style>
      body { margin: 0; font: 1rem/1.55 Inter, system-ui, sans-serif; }
      header { padding: 1.25rem 1rem; border-radius: 0 0 20px 20px; background: #f79633; color: #111827; font-size: 1.75rem; font-weight: 700; }
      main { max-width: 40rem; margin: auto; padding: 0.5rem 1rem 3rem; }
      h2 { margin: 1.75rem 0 0; font-size: 1.25rem; }
    </style>
  </head>
  <body>
    <header>kurso</header>
    <main>$content</main>
  </body>
</html>
