:root {
  --status-bar: 47px;
  --home-bar: 34px;
}

/* A phone this small has no notch. */
@media (width < 340px) {
  :root {
    --status-bar: 24px;
    --home-bar: 16px;
  }
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--page);
}

#app {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* A page can't set env(), so whatever pads itself by the safe area gets ours. */
[style*='env(safe-area-inset-top)'] {
  padding-top: var(--status-bar) !important;
  padding-bottom: var(--home-bar) !important;
}

* {
  scrollbar-width: none;
}

/* React Native for Web drops a field's cursorColor and selectionColor. */
#app {
  caret-color: var(--accent);
}

::selection {
  background: rgb(from var(--accent) r g b / 33%);
}

#system {
  color: var(--text);
  font: 14px/20px Inter-Regular;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--status-bar);
  padding: 0 7%;
  font: 15px Inter-SemiBold;
  pointer-events: none;

  time {
    flex: 1;
  }
}

.home-bar {
  position: fixed;
  inset: auto 33% calc(var(--home-bar) / 4);
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}

.banner {
  position: fixed;
  inset: var(--status-bar) 8px auto;
  display: grid;
  grid-template-columns: 1fr 44px;
  border: 1px solid var(--hairline);
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 8px 32px rgb(0 0 0 / 25%);

  button {
    padding: 12px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: start;
    overflow-wrap: anywhere;
    cursor: pointer;
  }

  strong {
    display: block;
    font: 15px/22px Inter-SemiBold;
  }

  @media (prefers-reduced-motion: no-preference) {
    animation: drop 200ms ease-out;
  }
}

@keyframes drop {
  from {
    translate: 0 -150%;
  }
}
