<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- After a transport error, the Firestore SDK loads an image from Google to test the connection. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <title>Porchlight preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="shell">
      <main class="stage"><iframe title="Phone" src="/"></iframe></main>
      <input id="panel-toggle" type="checkbox" />
      <label for="panel-toggle">Controls</label>
      <aside id="panel" aria-label="Control panel">Starting the app…</aside>
    </template>
  </body>
</html>
