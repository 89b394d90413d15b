* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: light-dark(var(--hairline), var(--page));
  color: var(--text);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

h1,
h2,
p {
  margin: 0;
}

h2,
strong {
  font: 14px/20px Inter-SemiBold;
}

button,
select {
  min-height: 32px;
  padding: 0 10px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--accentTint);
  color: var(--accent);
  font: 13px Inter-Medium;
  cursor: pointer;

  &:hover:enabled {
    border-color: currentColor;
  }

  &:disabled {
    background: var(--well);
    color: var(--outline);
    cursor: default;
  }
}

button:active:enabled,
button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--onAccent);
}

:focus-visible {
  outline: 2px solid var(--accent);
}

#stage {
  display: flex;
  justify-content: center;
  gap: 24px;
  padding: 0 16px;
}

main {
  position: sticky;
  top: 0;
  display: flex;
  gap: 0 20px;
  height: clamp(640px, 100dvh, 928px);
  padding: 4px 0 16px;
}

aside {
  flex: 0 1 860px;
  min-width: 0;
  padding: 16px 0;
}

.phone {
  display: flex;
  flex-direction: column;
  width: min(391px, 100vw - 16px);

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 8px 16px;
  }

  h2 {
    flex: 1;
  }

  label {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 32px;
    font: 13px Inter-Medium;
    cursor: pointer;
  }

  button {
    background: var(--card);
  }

  iframe {
    flex: 1;
    width: 100%;
    border: 8px solid light-dark(var(--camera), var(--hairline));
    border-radius: 48px;
    background: var(--page);
  }
}

[role='switch'] {
  appearance: none;
  width: 32px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, var(--card) 7px, transparent 8px) left /
    20px no-repeat var(--outline);
  cursor: inherit;

  &:checked {
    background-color: var(--warning);
    background-position: right;
  }
}

.side-switch {
  display: none;
}

@media (width < 1200px) {
  main {
    flex-direction: column;
  }

  .side-switch {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 4px;
    margin: 8px 16px 0;
  }

  .phone {
    flex: 1;
  }

  /* It keeps its size, so that the app in it runs on undisturbed. */
  .phone[data-shown='false'] {
    position: absolute;
    inset: 44px auto 16px;
    visibility: hidden;
  }
}

@media (width < 790px) {
  #stage {
    flex-direction: column;
    gap: 0;
    padding: 0 8px;
  }

  main {
    position: relative;
    align-self: center;
  }

  aside {
    flex: none;
  }
}
