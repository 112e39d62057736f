const icons = require('@mdi/js');

/** A Babel plugin that swaps each name imported from @mdi/js for its path, leaving 2.7 MB of other icons out. */
module.exports = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({ imported, local }) => {
        const outline = icons[imported?.name];
        if (!outline) throw path.buildCodeFrameError(`${local.name} is not an icon in @mdi/js.`);
        path.scope.removeBinding(local.name);
        return template.statement.ast`const ${local} = ${types.stringLiteral(outline)};`;
      });
      path.replaceWithMultiple(constants).forEach((constant) => path.scope.registerDeclaration(constant));
    },
  },
});
