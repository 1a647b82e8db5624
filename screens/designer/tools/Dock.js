import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { closeTool, selectedLayerOf, useDesigner } from '../../../stores/designer';
import Toolbar from './Toolbar';
import ToolPanel from './ToolPanel';
import { LAYER_LIST, toolsFor } from './tools';

/** The tools for what is selected, and the panel or sheet of the one that is open. */
export default function Dock() {
  const layer = useDesigner(selectedLayerOf);
  const toolId = useDesigner((design) => design.toolId);
  const tools = useDesigner(useShallow((design) => toolsFor(selectedLayerOf(design))));
  const tool = [...tools, LAYER_LIST].find(({ id }) => id === toolId);

  // A tool stays open from layer to layer for as long as it applies.
  useEffect(() => {
    if (toolId && !tool) closeTool();
  }, [toolId, tool]);

  return (
    <>
      {tool?.Panel ? <ToolPanel key={tool.id} tool={tool} layer={layer} /> : null}
      {tool?.Sheet ? <tool.Sheet layer={layer} onClose={closeTool} /> : null}
      {tool?.usesKeyboard ? null : (
        <Toolbar tools={tools} layerType={layer?.type} openId={toolId} />
      )}
    </>
  );
}
