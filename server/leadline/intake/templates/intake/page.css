:root {
  color-scheme: light dark;
  --background: #f8f6fc;
  --surface: #fff;
  --outline: #e6dff2;
  --outline-strong: #8d85a3;
  --text: #14111d;
  --text-secondary: #4b4860;
  --text-tertiary: #66627b;
  --primary: #6d29d9;
  --focus: #7c3fe4;
  --tint: #f0e9fc;
  --error: #b42323;
  --error-tint: #fdeaea;
  --gradient: linear-gradient(135deg, #6d29d9, #3b1585);
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e0b15;
    --surface: #181322;
    --outline: #2f2742;
    --outline-strong: #7a7292;
    --text: #f4f2f9;
    --text-secondary: #bbb5cc;
    --text-tertiary: #9c95b2;
    --primary: #7c45e8;
    --focus: #9b6dfa;
    --tint: #2c1f4b;
    --error: #fb9595;
    --error-tint: #3e1b22;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  min-height: 100vh;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.45 -apple-system, "Segoe UI", Roboto, "Helvetica Neue", Arial, sans-serif;
  overflow-wrap: anywhere;
}
svg { fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
main {
  width: 100%;
  max-width: 460px;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 12px 40px rgb(23 16 41 / 8%);
}
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
header {
  display: grid;
  gap: 4px;
  padding: 24px;
  background:
    repeating-radial-gradient(circle at 100% 0, transparent 0 43px, rgb(255 255 255 / 9%) 44px, transparent 45px),
    var(--gradient);
  color: #fff;
}
header p { color: #e9deff; font-size: 0.9375rem; }
header .business { font-weight: 600; }
form { display: grid; gap: 16px; padding: 24px; }
.field { display: grid; gap: 6px; }
.field label { display: flex; justify-content: space-between; font-size: 0.875rem; font-weight: 600; }
.field label span { color: var(--text-tertiary); font-weight: 400; }
.field input, .field textarea {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--outline-strong);
  border-radius: 14px;
  background: transparent;
  color: inherit;
  font: inherit;
}
textarea { resize: vertical; }
:focus-visible { outline: 2px solid var(--focus); outline-offset: 2px; }
.field :focus-visible { outline-offset: -1px; box-shadow: 0 0 0 4px var(--tint); }
.field [aria-invalid] { --focus: var(--error); --tint: var(--error-tint); border-color: var(--error); }
.error { color: var(--error); font-size: 0.875rem; }
.alert { padding: 12px 14px; border-radius: 14px; background: var(--error-tint); color: var(--error); font-size: 0.875rem; }
.honeypot { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
.consent {
  display: flex;
  gap: 12px;
  padding: 14px;
  border-radius: 14px;
  background: var(--tint);
  color: var(--text-secondary);
  font-size: 0.875rem;
  cursor: pointer;
}
.consent input { flex: none; width: 24px; height: 24px; accent-color: var(--primary); }
button {
  min-height: 52px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: #fff;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:hover { filter: brightness(1.1); }
button:active { transform: scale(0.98); }
.notice { display: grid; justify-items: center; gap: 12px; padding: 56px 28px 44px; text-align: center; }
.notice p { color: var(--text-secondary); }
.badge {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 24px;
  border-radius: 50%;
  background: var(--gradient);
  box-shadow: 0 0 0 14px var(--tint);
  color: #fff;
}
footer { display: flex; align-items: center; gap: 6px; color: var(--text-tertiary); font-size: 0.8125rem; }
footer svg { color: var(--focus); }
@media (max-width: 360px) {
  body { padding: 8px; }
  header, form { padding: 20px 16px; }
}
