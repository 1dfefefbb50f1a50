from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

_environment = Environment(
    loader=PackageLoader("tutti"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_template(template_name: str, **variables: object) -> str:
    return _environment.get_template(template_name).render(variables)
