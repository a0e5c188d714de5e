interface RenderTask {
  /** Returns `true` while the task has more work. */
  runStep: () => boolean;
  onError: (error: unknown) => void;
}

const pendingTasks = new Set<RenderTask>();
let frameRequestId: number | null = null;

function runNextTask(): void {
  frameRequestId = null;
  const [task] = pendingTasks;
  if (!task) return;

  pendingTasks.delete(task);
  try {
    // Adding it again moves the task to the end, so a long loop does not delay the thumbnails.
    if (task.runStep()) pendingTasks.add(task);
  } catch (error) {
    // An uncaught error would end the app, possibly during a workout.
    task.onError(error);
  }
  if (pendingTasks.size > 0) frameRequestId ??= requestAnimationFrame(runNextTask);
}

/**
 * Runs one step of one task per display frame, so touches and list updates are handled in between.
 * Returns a function that cancels the task.
 */
export function scheduleRenderTask(
  runStep: RenderTask['runStep'],
  onError: RenderTask['onError'],
): () => void {
  const task = { runStep, onError };
  pendingTasks.add(task);
  frameRequestId ??= requestAnimationFrame(runNextTask);
  return () => {
    pendingTasks.delete(task);
  };
}
