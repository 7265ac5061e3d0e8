/* What a browser shows until the app draws: its header, and an eight of dots. */
body {
  --header: #e11d48;
  --page: #fafaf9;
  --dots: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='164' height='20' stroke='%23e11d48' stroke-linecap='round'><path stroke-width='20' d='M10 10h0m86 0h0'/><path stroke-width='11' opacity='.4' d='M34 10h0m19 0h0m19 0h0m48 0h0m19 0h0m19 0h0'/></svg>");
  margin: 0;
  background:
    var(--dots) center no-repeat,
    linear-gradient(var(--header) 58px, transparent 0) var(--page);
}

@media (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
  }

  body {
    --header: #881337;
    --page: #171213;
  }
}
