.system-dialog {
  width: min(280px, 100vw - 64px);
  padding: 20px 20px 8px;
  border: 0;
  border-radius: 24px;
  color-scheme: light dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
  text-align: center;
}

.system-dialog::backdrop {
  background: #0007;
}

.system-dialog h2 {
  margin: 0;
  font-size: 17px;
}

.system-dialog p {
  margin: 8px 0 16px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.system-dialog button {
  width: 100%;
  min-height: 48px;
  border: 0;
  border-top: 1px solid #8884;
  background: none;
  color: light-dark(#0b57d0, #a8c7fa);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
