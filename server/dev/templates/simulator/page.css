:root {
  color-scheme: light dark;
  --background: light-dark(#f8f6fc, #0e0b15);
  --surface: light-dark(#ffffff, #181322);
  --outline: light-dark(#e6dff2, #2f2742);
  --outline-strong: light-dark(#8d85a3, #7a7292);
  --text: light-dark(#14111d, #f4f2f9);
  --text-secondary: light-dark(#4b4860, #bbb5cc);
  --primary: light-dark(#6d29d9, #7c45e8);
  --violet: light-dark(#6222c8, #c0a5ff);
  --violet-container: light-dark(#f0e9fc, #2c1f4b);
  --green: light-dark(#166f36, #6edd94);
  --green-container: light-dark(#e2f6e8, #153222);
  --red: light-dark(#b42323, #fb9595);
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 15px/1.45 'Plus Jakarta Sans', system-ui, sans-serif; }
header, main { padding-inline: max(16px, calc(50% - 520px)); }
header { display: flex; flex-wrap: wrap; gap: 16px; align-items: end; justify-content: space-between; padding-block: 32px 64px; background: linear-gradient(135deg, #6d29d9, #3b1585); border-radius: 0 0 32px 32px; color: #ffffff; }
header p, header label { color: #e9deff; }
header select { min-width: 240px; }
h1 { font-size: 28px; letter-spacing: -0.02em; }
h2 { margin-bottom: 12px; font-size: 17px; }
main { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr)); gap: 12px; margin-block: -40px 40px; }
section { min-width: 0; padding: 20px; background: var(--surface); border: 1px solid var(--outline); border-radius: 16px; }
.wide { grid-column: 1 / -1; }
form, label { display: grid; gap: 12px; }
label { gap: 4px; color: var(--text-secondary); font-size: 13px; font-weight: 600; }
.pair { display: grid; grid-template-columns: 2fr 3fr; gap: 12px; }
input, select, button { min-height: 44px; padding: 0 14px; border-radius: 14px; font: inherit; font-size: 15px; }
input, select { width: 100%; background: var(--surface); border: 1px solid var(--outline-strong); color: var(--text); font-weight: 400; }
button { flex: none; padding: 0 20px; background: var(--primary); border: 0; color: #ffffff; font-weight: 600; cursor: pointer; }
button.tonal { background: var(--violet-container); color: var(--violet); }
button:active { scale: 0.97; }
:focus-visible, :focus-visible + span { outline: 2px solid var(--violet); outline-offset: 2px; }
.actions { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; }
output { color: var(--green); font-size: 13px; }
output.error { color: var(--red); }
.scenarios { display: flex; flex-wrap: wrap; gap: 8px; margin-bottom: 16px; }
.scenarios input { position: absolute; width: 1px; opacity: 0; }
.scenarios span { padding: 9px 14px; border: 1px solid var(--outline); border-radius: 999px; cursor: pointer; }
.scenarios :checked + span { background: var(--primary); border-color: var(--primary); color: #ffffff; }
ul { max-height: 440px; padding: 0; overflow: auto; list-style: none; }
ul:empty::before { color: var(--text-secondary); content: attr(data-empty); }
li { display: grid; grid-template-columns: 1fr auto; gap: 2px 12px; align-items: start; padding-block: 10px; border-top: 1px solid var(--outline); }
li p { grid-column: 1 / -1; color: var(--text-secondary); font-size: 13px; overflow-wrap: anywhere; }
li small { padding: 2px 10px; background: var(--violet-container); border-radius: 999px; color: var(--violet); font-size: 12px; font-weight: 600; }
li.live small { background: var(--green-container); color: var(--green); }
