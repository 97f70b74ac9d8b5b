<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1"
    />
    <title>Coatbook</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">
      <svg viewBox="0 0 54 12" width="54" height="12" fill="currentColor">
        <path
          d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM52 4h1.5v4H52z"
        />
        <rect x="27" width="24" height="12" rx="3.5" />
      </svg>
    </div>
    <div class="home-indicator"></div>
    <script
      src="/dev/index.bundle?platform=web"
      onerror="document.body.textContent = 'The bundle failed to build. The terminal shows why.'"
    ></script>
  </body>
</html>
