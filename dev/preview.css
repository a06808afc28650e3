.preview,
.preview-phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
}

.preview-controls {
  display: none;
}

.preview-banner {
  position: fixed;
  top: 12px;
  right: 12px;
  padding: 14px 18px;
  border: 0;
  border-radius: 16px;
  background: #111;
  color: #fff;
  cursor: pointer;
}

/* A heading takes focus for screen readers only. */
[role='heading']:focus {
  outline: none;
}

/* A phone never scrolls a clipped view, but a browser does so to reveal a sliding sheet. */
[role='dialog'] > div {
  overflow: clip !important;
}

/* react-native-web draws a small teal switch. These rules give it the shape of the one on iOS. */
div[style*='width: 40px']:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    top: 2px;
    width: 27px !important;
    height: 27px !important;
    margin-left: 2px !important;
    background: #fff !important;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }
}

@media (min-width: 760px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #dfe3e8;
  }

  .preview-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 40px);
    border: 8px solid #111;
    border-radius: 32px;
  }

  .preview-controls {
    display: block;
    width: 220px;
    color: #1a1a2e;
    font:
      14px/20px Inter_400Regular,
      sans-serif;
  }

  .preview-controls button {
    padding: 12px 16px;
    border: 0;
    border-radius: 12px;
    background: #337535;
    color: #fff;
    font: inherit;
    cursor: pointer;
  }
}

/*
 * A covered stack screen keeps its layout on a phone. The web stack sets `display: none`, where
 * a list measures each row as 0 px and loses its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.preview-prompt {
  width: 240px;
  border: none;
  border-radius: 16px;
  font: 15px system-ui;
  text-align: center;
}

.preview-prompt button {
  width: 100%;
  min-height: 44px;
  margin-top: 8px;
  font: inherit;
}
