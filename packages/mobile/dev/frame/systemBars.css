.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  color: light-dark(#111418, #f5f6f8);
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--safe-area-top);
  padding: 0 calc(var(--safe-area-top) * 0.6) 0
    calc(var(--safe-area-top) * 0.85);
  font: clamp(13px, var(--safe-area-top) * 0.3, 17px) Inter-SemiBold;
}

.status-bar::before {
  content: attr(data-time);
}

.home-indicator {
  align-self: center;
  width: 134px;
  height: 5px;
  margin-bottom: calc(var(--safe-area-bottom) / 4);
  border-radius: 3px;
  background: currentColor;
}
