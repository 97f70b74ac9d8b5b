/* eslint-env browser */

const form = document.querySelector('form');
const passwordInput = document.getElementById('password');
const visibilityToggle = document.getElementById('visibility-toggle');
const submitButton = form.querySelector('[type="submit"]');

visibilityToggle.hidden = false;
visibilityToggle.addEventListener('click', () => {
  const isMasked = passwordInput.type === 'password';
  passwordInput.type = isMasked ? 'text' : 'password';
  visibilityToggle.textContent = isMasked ? 'Hide' : 'Show';
});

// The token is single-use, so a second submission would show the invalid-link page.
form.addEventListener('submit', () => {
  submitButton.disabled = true;
});

// The back button can restore this page with its button still disabled.
window.addEventListener('pageshow', () => {
  submitButton.disabled = false;
});
