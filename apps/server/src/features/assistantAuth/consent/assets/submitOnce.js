// A connect code works once, so a double click would replace the redirect with an error.
const button = document.querySelector('button');

if (button) {
  window.addEventListener('submit', () => {
    button.disabled = true;
  });
  window.addEventListener('input', () => {
    button.disabled = false;
  });
}
