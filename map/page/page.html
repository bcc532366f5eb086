<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' blob:; child-src blob:; style-src 'unsafe-inline'; img-src data: blob:"
    />
    <title>Map</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
        -webkit-user-select: none;
        user-select: none;
      }
      #map {
        position: fixed;
        width: 100%;
        height: 100%;
      }
      #map canvas {
        outline-offset: -3px;
      }
      /* Where Enter taps. */
      #map:has(canvas:focus-visible)::after {
        content: '+';
        position: absolute;
        top: 50%;
        left: 50%;
        transform: translate(-50%, -50%);
        font: 32px/1 monospace;
        text-shadow: 0 0 3px white;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="map"></div>
    <!-- generated -->
  </body>
</html>
