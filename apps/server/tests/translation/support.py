def get_errors(result):
    return {output.engine: output.error for output in result.engine_outputs if output.error}


def get_output(result, engine_name):
    return next(output for output in result.engine_outputs if output.engine == engine_name)


def get_engine_names(result):
    return [output.engine for output in result.engine_outputs]
