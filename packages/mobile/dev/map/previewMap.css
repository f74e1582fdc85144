.preview-map {
  position: absolute;
  inset: 0;
  isolation: isolate;

  canvas {
    outline: none;
  }

  > small {
    position: absolute;
    right: 14px;
    margin-bottom: 2px;
    padding: 1px 4px;
    border-radius: 4px;
    background: color-mix(in srgb, Canvas 70%, transparent);
    font-size: 9px;
    pointer-events: none;
  }
}
