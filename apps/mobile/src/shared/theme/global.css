@tailwind base;
@tailwind components;
@tailwind utilities;

body {
  background-color: theme("colors.page");
}

:focus-visible {
  outline: 2px solid theme("colors.ink");
  outline-offset: 2px;
}

/* A field shows focus on its frame, and a sheet is no control. */
input:focus-visible,
[tabindex="-1"]:focus-visible {
  outline: none;
}
