<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Pick a person · Outgate</title>
    <style>
      body {
        max-width: 420px;
        margin: 0 auto;
        padding: 24px 16px;
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      a {
        display: block;
        margin: 12px 0;
        padding: 12px 16px;
        border: 1px solid #8690ca;
        border-radius: 16px;
        color: inherit;
        text-decoration: none;
      }
      a:hover {
        background: #635bff1f;
      }
      strong {
        display: block;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Who are you today?</h1>
      <p>With no server there is no mail, so pick one of the sample people.</p>
    </main>
    <script type="module">
      const { people, redirect_uri, state } = Object.fromEntries(
        new URLSearchParams(location.search),
      );
      for (const { grant, name, job } of JSON.parse(people)) {
        const link = document.createElement('a');
        link.href = `${redirect_uri}?${new URLSearchParams({ grant, state })}`;
        link.append(Object.assign(document.createElement('strong'), { textContent: name }), job);
        document.querySelector('main').append(link);
      }
    </script>
  </body>
</html>
