/* global document, window, Image, URL */

// Enhancements only: every page reads, and every form submits, without this script.

const KEYBOARD_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** @param {HTMLElement} wipe */
function setUpWipe(wipe) {
  const input = wipe.querySelector('input');
  const showPosition = () => wipe.style.setProperty('--position', `${input.value}%`);

  // iOS moves a range input only by its thumb, so the whole photo takes the pointer instead.
  function followPointer(event) {
    if (!wipe.hasPointerCapture(event.pointerId)) return;
    const { left, width } = wipe.getBoundingClientRect();
    input.value = ((event.clientX - left) / width) * 100;
    showPosition();
  }

  wipe.addEventListener('pointerdown', (event) => {
    wipe.setPointerCapture(event.pointerId);
    // A touch may still turn out to be a scroll.
    if (event.pointerType === 'mouse') followPointer(event);
  });
  wipe.addEventListener('pointermove', followPointer);
  input.addEventListener('input', showPosition);
  showPosition();
}

/** @param {HTMLDialogElement} viewer */
function setUpViewer(viewer) {
  const links = [...document.querySelectorAll('.visit-photos a')];
  const downloadLink = viewer.querySelector('[download]');
  let currentIndex = 0;

  function showPhoto(index) {
    const link = links[index];
    if (!link) return;
    currentIndex = index;
    const image = Object.assign(new Image(), { src: link.href, alt: link.firstElementChild.alt });
    viewer.querySelector('.viewer-photo').replaceChildren(image);
    viewer.querySelector('p').textContent = link.dataset.caption;
    if (downloadLink) {
      downloadLink.href = link.dataset.original;
      downloadLink.download = `${link.dataset.caption}.jpg`;
    }
  }

  links.forEach((link, index) => {
    link.addEventListener('click', (event) => {
      if (event.metaKey || event.ctrlKey) return;
      event.preventDefault();
      showPhoto(index);
      viewer.showModal();
    });
  });
  for (const button of viewer.querySelectorAll('[data-step]')) {
    button.addEventListener('click', () => showPhoto(currentIndex + Number(button.dataset.step)));
  }
  viewer.addEventListener('keydown', ({ key }) => {
    if (key in KEYBOARD_STEPS) showPhoto(currentIndex + KEYBOARD_STEPS[key]);
  });
}

/** @param {HTMLFormElement} form */
function setUpUpload(form) {
  const { photo, utcOffsetMinutes } = form.elements;
  const preview = form.querySelector('.upload-preview');
  const button = form.querySelector('[data-busy-label]');
  const idleLabel = button.textContent;
  utcOffsetMinutes.value = -new Date().getTimezoneOffset();

  photo.addEventListener('change', () => {
    const [file] = photo.files;
    const isTooLarge = file?.size > Number(photo.dataset.maxBytes);
    photo.setCustomValidity(isTooLarge ? photo.dataset.maxBytesMessage : '');
    preview.replaceChildren();
    if (!file || !photo.reportValidity()) return;

    const image = Object.assign(new Image(), { src: URL.createObjectURL(file), alt: file.name });
    image.addEventListener('load', () => preview.replaceChildren(image));
  });
  form.addEventListener('submit', () => {
    Object.assign(button, { disabled: true, textContent: button.dataset.busyLabel });
  });
  window.addEventListener('pageshow', () => {
    Object.assign(button, { disabled: false, textContent: idleLabel });
  });
}

document.querySelectorAll('.wipe').forEach(setUpWipe);
document.querySelectorAll('.viewer').forEach(setUpViewer);
document.querySelectorAll('[data-upload]').forEach(setUpUpload);
