export { DAY_FORMATS } from './dayInput';
export { type LogOwner, readRowById, readRowsInRange } from './logQueries';
export { type LogSummary, readLogSummary } from './logSummary';
export type { LogTool, ToolContext, ToolResult } from './logTool';
export { LOG_TOOLS } from './toolList';
export { logFoodTool } from './tools/logFood';
export { openUserLog, type UserLog } from './userLog';
