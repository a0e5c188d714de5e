import type { AssistantTool } from './assistantTool';
import { getOverviewTool } from './readTools/getOverview';
import { logBodyMetricsTool } from './writeTools/logBodyMetrics';
import { logFoodTool } from './writeTools/logFood';

export const ASSISTANT_TOOLS: AssistantTool[] = [getOverviewTool, logFoodTool, logBodyMetricsTool];
