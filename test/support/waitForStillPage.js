const STILL_FRAME_COUNT = 8;

/** Resolves once fonts have loaded, CSS animations have ended and the controls have stopped moving. */
export function waitForStillPage(page) {
  return page.evaluate(async requiredFrameCount => {
    await document.fonts.ready;
    const describeLayout = () =>
      [...document.querySelectorAll('[role]')]
        .map(element => element.getBoundingClientRect().y)
        .join();
    let previousLayout;
    let stillFrameCount = 0;
    while (stillFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const layout = describeLayout();
      const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running');
      const isPending = document.querySelector('[data-testid=pending-content]') !== null;
      stillFrameCount =
        layout === previousLayout && !isAnimating && !isPending ? stillFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, STILL_FRAME_COUNT);
}
