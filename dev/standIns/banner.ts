/** Shows `message` above the page until it is clicked or the returned element is removed. */
export function showBanner(message: string, onClick?: () => void): HTMLElement {
  const banner = document.body.appendChild(document.createElement('button'));
  banner.className = 'preview-banner';
  banner.textContent = message;
  banner.onclick = () => {
    banner.remove();
    onClick?.();
  };
  return banner;
}
