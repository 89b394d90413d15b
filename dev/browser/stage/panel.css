aside {
  > header {
    display: grid;
    grid-template-columns: 42px 1fr;
    column-gap: 12px;
    margin-bottom: 12px;

    img {
      grid-row: span 2;
      width: 100%;
      border-radius: 10px;
    }
  }

  h1 {
    font: 20px/26px Inter-Bold;
  }

  header p,
  small,
  .hint {
    display: block;
    color: var(--textSecondary);
    font: 12px/16px Inter-Regular;
  }

  code {
    color: var(--text);
    font-family: JetBrainsMono-Medium;
    white-space: nowrap;
    user-select: all;
  }

  [role='alert'] {
    margin-bottom: 12px;
    padding: 12px;
    border-radius: 12px;
    background: var(--dangerTint);
    color: var(--danger);
  }
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  gap: 12px;

  section {
    padding: 12px 14px;
    border: 1px solid var(--hairline);
    border-radius: 12px;
    background: var(--card);
  }

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-bottom: 2px;
  }

  ul {
    max-height: 208px;
    margin: 8px 0 0;
    padding: 0;
    overflow-y: auto;
    scrollbar-width: thin;

    &:empty {
      display: none;
    }
  }

  li,
  dialog header {
    display: flex;
    align-items: center;
    gap: 6px;
    padding: 5px 2px;

    div {
      flex: 1;
      overflow-wrap: anywhere;
    }
  }

  li {
    border-top: 1px solid var(--hairline);
  }

  .message {
    margin-bottom: 6px;
    padding: 8px 12px;
    border: 0;
    border-radius: 14px 14px 14px 4px;
    background: var(--well);
    font-size: 13px;
    line-height: 18px;
    white-space: pre-wrap;

    &:first-child {
      background: var(--accentTint);
    }
  }

  table {
    width: 100%;
    border-spacing: 4px;
    table-layout: fixed;
  }

  th {
    color: var(--textSecondary);
    font: 13px Inter-Regular;
    text-align: start;
  }

  select {
    width: 100%;
    padding: 0 4px;
    background: var(--well);
    color: var(--text);
  }

  dialog {
    width: 600px;
    padding: 8px 14px 14px;
    border: 1px solid var(--hairline);
    border-radius: 16px;
    background: var(--card);
    color: inherit;

    &::backdrop {
      background: var(--backdrop);
    }

    iframe {
      display: block;
      width: 100%;
      height: min(560px, 75dvh);
      margin-top: 4px;
      border: 0;
      border-radius: 8px;
    }
  }
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  margin-top: 8px;

  button {
    padding: 6px 10px;
    text-align: start;
  }

  strong {
    font-size: 13px;
  }

  small {
    color: inherit;
  }
}
