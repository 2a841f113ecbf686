// The pages work without this. It makes the time left tick, and drops a double tap.

const DOUBLE_TAP_MS = 1500;

const form = document.querySelector('form');
const bar = document.querySelector('progress');
const timer = document.querySelector('[role=timer]');

// A code is good once: sent twice, it would be refused in the reply that the browser keeps.
let sentAt = -Infinity;
form?.addEventListener('submit', (event) => {
  if (event.timeStamp - sentAt < DOUBLE_TAP_MS) event.preventDefault();
  else sentAt = event.timeStamp;
});

if (bar) {
  // Against the clock, since timers stop while the person is away reading their mail.
  const expiry = Date.now() + bar.value * 1000;
  const tick = () => {
    const left = Math.max(0, Math.round((expiry - Date.now()) / 1000));
    const seconds = String(left % 60).padStart(2, '0');
    bar.value = left;
    timer.textContent = left ? `${Math.floor(left / 60)}:${seconds}` : 'Expired';
  };
  tick();
  setInterval(tick, 1000);
}
