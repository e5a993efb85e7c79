.messaging-app {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
}

.messaging-bar {
  display: flex;
  gap: 4px;
  padding: 4px 12px 8px;
  border-bottom: 1px solid var(--divider);
}

.messaging-bar button,
.text-button {
  padding: 8px 12px;
  border: 0;
  border-radius: 999px;
  background: none;
  color: var(--foregroundMuted);
  font:
    13px/18px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}

.messaging-bar [aria-pressed='true'] {
  background: var(--controlBackground);
  color: var(--foreground);
}

.messaging-bar .push {
  margin-left: auto;
}

.conversation,
.form {
  display: flex;
  flex: 1 1 0;
  flex-direction: column;
  align-items: flex-start;
  overflow-y: auto;
  padding: 0 12px;
}

.bubble {
  max-width: 75%;
  margin: 12px 0 0;
  padding: 10px 12px;
  border-radius: 16px;
  background: var(--controlBackground);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.bubble.sent {
  align-self: flex-end;
  background: var(--primary);
  color: var(--onPrimary);
}

.composer {
  padding: 8px 10px;
}

.form label {
  width: 100%;
  margin: 6px 0;
  color: var(--foregroundMuted);
  font-size: 13px;
}

.host-field {
  display: block;
  box-sizing: border-box;
  width: 100%;
  max-height: 106px;
  padding: 11px 16px;
  border: 0;
  border-radius: 22px;
  background: var(--controlBackground);
  color: var(--foreground);
  caret-color: var(--primary);
  font:
    15px/21px Inter-Regular,
    sans-serif;
  resize: none;
  scroll-margin: 12px;
}

.host-field::placeholder {
  color: var(--foregroundMuted);
}

.host-field.password {
  -webkit-text-security: disc;
}

.keyboard {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  /* The phone's navigation bar. */
  padding-bottom: 16px;
  user-select: none;
}
