@import './iconFont.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: Roboto, system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

/* The host page's heading, for screen readers only. */
body > header {
  position: absolute;
  clip-path: inset(50%);
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}
