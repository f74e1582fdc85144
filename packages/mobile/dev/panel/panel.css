.developer-panel {
  --border: light-dark(#dadde4, #3c4049);
  --fill: light-dark(#eff1f5, #30333b);
  --primary: light-dark(#0a5ad0, #79b4ff);
  --text-secondary: light-dark(#5b616c, #aab0bb);

  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px 8px;
  color: light-dark(#111418, #f5f6f8);
  font:
    13px/18px Inter-Regular,
    sans-serif;

  h1,
  h2,
  p,
  ul,
  ol {
    margin: 0;
  }

  h1 {
    display: flex;
    align-items: center;
    gap: 8px;
    font:
      20px InterDisplay-Bold,
      sans-serif;

    img {
      width: 28px;
      border-radius: 23%;
    }

    span {
      color: var(--text-secondary);
      font:
        16px Inter-Regular,
        sans-serif;
    }
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 14px 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: light-dark(#ffffff, #1b1d22);
  }

  h2 {
    font:
      15px/20px Inter-SemiBold,
      sans-serif;
  }

  strong {
    font:
      13px/18px Inter-Medium,
      sans-serif;
  }

  small {
    display: block;
    color: var(--text-secondary);
    font-size: 12px;
  }

  label,
  ul > li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }

  ul {
    display: grid;
    gap: 8px;
    padding: 0;
  }

  ol {
    max-height: 126px;
    padding-left: 24px;
    overflow-y: auto;
    color: var(--text-secondary);
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }

  button,
  select {
    height: 30px;
    padding: 0 10px;
    border: 0;
    border-radius: 8px;
    background: var(--fill);
    color: inherit;
    font:
      13px Inter-Medium,
      sans-serif;
    cursor: pointer;
  }

  button {
    color: var(--primary);
  }

  button:disabled {
    cursor: default;
    opacity: 0.45;
  }

  select {
    max-width: 210px;
    text-overflow: ellipsis;
  }

  input {
    accent-color: var(--primary);
  }

  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    outline: revert;
  }
}
