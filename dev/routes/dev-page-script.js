document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const fields = new FormData(event.target);
  const [method, path] = fields.get('requestLine').split(' ');
  const body = fields.get('body');
  const response = await fetch(path, {
    method,
    body,
    headers: body ? { 'content-type': 'application/json' } : {},
  });
  event.target.querySelector('pre').textContent = `${response.status} ${await response.text()}`;
});
