/** Returns `true` while it has more work. */
type RenderTask = () => boolean;

const pendingTasks = new Set<RenderTask>();
let frameRequestId: number | null = null;

function runNextTask(): void {
  frameRequestId = null;
  const [task] = pendingTasks;
  if (!task) return;

  pendingTasks.delete(task);
  // Adding it again moves the task to the end, so a long loop does not delay the thumbnails.
  if (task()) pendingTasks.add(task);
  if (pendingTasks.size > 0) frameRequestId ??= requestAnimationFrame(runNextTask);
}

/**
 * Runs one task per display frame, so touches and list updates are handled between tasks.
 * Returns a function that cancels `task`.
 */
export function scheduleRenderTask(task: RenderTask): () => void {
  pendingTasks.add(task);
  frameRequestId ??= requestAnimationFrame(runNextTask);
  return () => {
    pendingTasks.delete(task);
  };
}
