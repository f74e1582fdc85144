.wide-layout {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(8px, 4vw - 24px, 48px);
  background: light-dark(#e5e8ef, #08090b);
}

.phone-frame {
  flex: none;
  border: 8px solid #16181d;
  border-radius: 58px;
  background: Canvas;
  box-shadow:
    0 0 0 1.5px #5b616c,
    0 24px 60px rgb(10 20 40 / 28%);
}

.panel-host {
  flex: 0 1 380px;
  max-height: 100%;
  overflow-y: auto;
}
