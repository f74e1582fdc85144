.preview-map {
  position: absolute;
  inset: 0;
  isolation: isolate;

  canvas {
    outline: none;
  }

  > small {
    position: absolute;
    left: 12px;
    font-size: 9px;
    opacity: 0.8;
    pointer-events: none;
  }
}
