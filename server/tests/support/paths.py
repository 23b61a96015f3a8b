from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
DATA_DIRECTORY = SERVER_DIRECTORY / "data"
