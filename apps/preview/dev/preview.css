.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 20px;
  overflow: auto;
  color-scheme: light dark;
  background: light-dark(#e7e5e1, #262524);
}

.preview iframe {
  border: 10px solid #000;
  border-radius: 28px;
}

.controls {
  width: 340px;
  font:
    15px/1.4 system-ui,
    sans-serif;
  color-scheme: light dark;
  color: CanvasText;
}

.controls h1 {
  font-size: 18px;
}

.controls fieldset,
.controls form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.controls fieldset {
  margin: 0 0 16px;
  padding: 12px;
  border: 1px solid GrayText;
  border-radius: 8px;
}

.controls form,
.controls output {
  flex-basis: 100%;
}

.controls output {
  min-height: 44px;
  font-weight: 600;
}

.controls input {
  flex: 1;
}

.controls button,
.controls input {
  padding: 8px 12px;
  border: 1px solid GrayText;
  border-radius: 6px;
  font: inherit;
}

.controls button[aria-pressed='true'] {
  color: Canvas;
  background: CanvasText;
}

.alert-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: rgb(0 0 0 / 45%);
}

.alert {
  width: 240px;
  padding: 8px 20px 20px;
  border-radius: 16px;
  text-align: center;
  overflow-wrap: anywhere;
  background: Canvas;
}

.alert button {
  width: 100%;
  margin-top: 8px;
}

/* A phone draws switches and navigation titles natively. These rules bring their web versions closer to that. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

h1[role='heading'][style*='system-ui'],
[role='tab'] [style*='system-ui'] {
  font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif !important;
  font-weight: 600 !important;
}

[role='tab'] [style*='system-ui'] {
  overflow: visible;
}

/* The web header reserves room for one button beside a long title, and Rehearse has two. */
div:has(> h1[role='heading'][style*='system-ui']) {
  max-width: calc(100vw - 160px) !important;
}
