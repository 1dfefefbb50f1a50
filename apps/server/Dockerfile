FROM python:3.11-slim-bookworm AS build

RUN pip install --no-cache-dir 'poetry>=2.5,<3'
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY tutti tutti
RUN poetry build --format wheel && poetry run pip install --no-deps dist/*.whl


FROM python:3.11-slim-bookworm

RUN apt-get update \
    && apt-get install --yes --no-install-recommends \
        fonts-noto-core fonts-noto-cjk fonts-noto-color-emoji \
    && rm -rf /var/lib/apt/lists/*
RUN useradd --uid 10001 --create-home tutti && install --directory --owner tutti /var/lib/tutti
COPY --from=build /app/.venv /app/.venv

ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 API_HOST=0.0.0.0
USER 10001
WORKDIR /home/tutti
EXPOSE 8000
CMD ["tutti", "serve"]
